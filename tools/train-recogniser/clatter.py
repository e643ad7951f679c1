"""Made-up clicks and scrapes. The benchmark's clatter comes from another generator."""

import numpy as np
from numpy.random import Generator
from scipy.signal import lfilter

from sound import SAMPLE_RATE, Floats, mel_filters, spectra_of


def coloured(rng: Generator, length: int, low_hz: float) -> Floats:
    high_hz = low_hz * 2 ** rng.uniform(1, 8)
    low, high = np.exp(-2 * np.pi * np.array([low_hz, high_hz]) / SAMPLE_RATE)
    noise = lfilter([1, -1], [1, -low - high, low * high], rng.normal(size=length))
    return np.asarray(noise / noise.std(), dtype=np.float32)


def click(rng: Generator, low_hz: float, decay_s: float) -> Floats:
    time = np.arange(int(decay_s * 6 * SAMPLE_RATE)) / SAMPLE_RATE
    sound = coloured(rng, len(time), low_hz) * rng.uniform(0.1, 1)
    for _ in range(rng.integers(4)):
        sound += rng.uniform(0, 1.5) * np.sin(2 * np.pi * 200 * 2 ** rng.uniform(0, 5) * time)
    return np.asarray(sound * np.exp(-time / decay_s), dtype=np.float32)


def one_cube(rng: Generator, seconds: int) -> Floats:
    track = np.zeros((seconds + 1) * SAMPLE_RATE, dtype=np.float32)
    low_hz, decay_s = 40 * 2 ** rng.uniform(0, 5.5), 0.002 * 2 ** rng.uniform(0, 3)
    gap_s, scrape = rng.uniform(0.04, 0.2), rng.uniform(0, 0.5)
    at = 0
    while at < seconds * SAMPLE_RATE:
        gain = 10 ** (rng.normal(0, 5) / 20)
        if rng.random() < 0.6:
            length = int(rng.uniform(0.02, 0.12) * SAMPLE_RATE)
            track[at : at + length] += (
                gain * scrape * coloured(rng, length, low_hz) * np.hanning(length)
            )
            at += int(length * rng.uniform(0.3, 1))
        sound = click(rng, low_hz, decay_s * 2 ** rng.uniform(-1, 1))
        track[at : at + len(sound)] += gain * sound
        at += int(rng.exponential(gap_s) * SAMPLE_RATE)
    return track[: seconds * SAMPLE_RATE]


def clatter_bands(rng: Generator, cubes: int = 300) -> Floats:
    """Band powers of many different cubes end to end, each with a mean power of 1."""
    filters = mel_filters()
    parts = [(spectra_of(one_cube(rng, 6)) @ filters).numpy() for _ in range(cubes)]
    return np.concatenate([part / part.sum(axis=1).mean() for part in parts])
