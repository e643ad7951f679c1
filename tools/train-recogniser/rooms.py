"""What a room and a microphone do to speech. All of it works on band powers, 20 ms a frame."""

from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from scipy.linalg import toeplitz

from clatter import clatter_bands
from sound import BANDS, Floats, mel_filters

# The power of a frame, over all its bands, of a sound whose RMS is 1.
FULL_SCALE = 49_152
CURVES = np.cos(np.pi * np.arange(1, 6)[:, None] * np.linspace(0, 1, BANDS))
BAND_WIDTHS = mel_filters().sum(dim=0).numpy()


def power_of(db: float) -> float:
    return float(10 ** (db / 10))


class Rooms:
    def __init__(self, cache: Path, rng: Generator) -> None:
        self.rng = rng
        self.talk: Floats = torch.load(cache / "talk.pt").numpy()
        self.noise: Floats = torch.load(cache / "noise.pt").numpy()
        self.clatter = clatter_bands(rng)
        # Narrow bands fluctuate more than wide ones.
        self.jitter = (rng.normal(size=(100_000, BANDS)) / BAND_WIDTHS**0.35).astype(np.float32)

    def piece(self, source: Floats, frames: int) -> Floats:
        first = self.rng.integers(len(source) - 2 * frames)
        return source[first : first + 2 * frames : 2]

    def tone(self, db: float) -> Floats:
        """A smooth gain over the bands."""
        curve = self.rng.normal(0, db / np.arange(1, 6) ** 0.7) @ CURVES
        return np.asarray(10 ** (curve / 10), dtype=np.float32)

    def add(self, first: Floats, second: Floats) -> Floats:
        """Two sounds' powers add only on average: their phases interfere."""
        agreement = (0.5 * self.piece(self.jitter, len(first))).clip(-0.9, 0.9)
        return first + second + 2 * np.sqrt(first * second) * agreement

    def echo(self, dry: Floats) -> Floats:
        rng, frames = self.rng, len(dry)
        decay = 10 ** (-0.12 * np.arange(frames) / rng.uniform(0.15, 0.8))
        taps = decay * rng.lognormal(0, rng.uniform(0, 1.5), frames)
        taps *= power_of(rng.uniform(-14, 4)) / taps.sum()
        wet = toeplitz(taps, np.zeros(frames)).astype(np.float32) @ dry
        wet *= np.exp(0.7 * self.piece(self.jitter, frames)) * self.tone(2)
        return self.add(dry, wet) / np.float32(1 + taps.sum())

    def talker(self, frames: int) -> Floats:
        if self.rng.random() < 0.5:
            return np.zeros((frames, BANDS), dtype=np.float32)
        return self.piece(self.talk, frames) * self.tone(2) * power_of(-self.rng.uniform(8, 24))

    def hear(self, speech: Floats) -> Floats:
        """Speech whose mean power is 1, as it is heard with echo and noise."""
        rng, frames = self.rng, len(speech)
        heard = self.echo(speech) if rng.random() < 0.45 else speech
        hum = np.exp(0.7 * self.piece(self.jitter, frames)) * self.tone(8)
        noise = hum * (power_of(-rng.uniform(20, 70)) / hum.sum(axis=1).mean())
        if rng.random() < 0.3:
            noise += self.piece(self.noise, frames) * self.tone(3) * power_of(-rng.uniform(8, 35))
        if rng.random() < 0.65:
            noise += self.piece(self.clatter, frames) * power_of(-rng.triangular(0, 8, 26))
        return self.add(heard, noise)

    def microphone(self) -> Floats:
        gains = self.tone(2.5) * FULL_SCALE * power_of(self.rng.triangular(-55, -22, -8))
        if self.rng.random() < 0.1:
            # A headset passes only a telephone's band.
            gains[self.rng.integers(23, BANDS) :] *= 1e-4
        return gains
