"""The front end. packages/core/src/recogniser/features.ts must compute the same numbers."""

from pathlib import Path

import numpy as np
import soundfile
import torch
from numpy.typing import NDArray
from scipy.signal import resample_poly

Floats = NDArray[np.float32]
Ints = NDArray[np.int64]

SAMPLE_RATE = 16_000
WINDOW = 512
BANDS = 32
LOW_HZ, HIGH_HZ = 80, 7200
# Spectra are stored every 10 ms, twice the network's rate, so that they can be read at any tempo.
STEP = 160

AUDIBLE_UNDER_PEAK_DB = 27
AUDIBLE_OVER_FLOOR_DB = 8


def read_sound(path: Path) -> Floats:
    samples, rate = soundfile.read(path, dtype="float32", always_2d=True)
    return np.asarray(resample_poly(samples[:, 0], SAMPLE_RATE, rate), dtype=np.float32)


def spectra_of(sound: Floats) -> torch.Tensor:
    """Power by step and frequency. Step `n` is centred on sample `n * STEP`."""
    window = torch.hann_window(WINDOW)
    bins = torch.stft(torch.from_numpy(sound), WINDOW, STEP, window=window, return_complex=True)
    return (bins.real**2 + bins.imag**2).T


def mel_filters(warp: float = 1.0) -> torch.Tensor:
    """Triangles by frequency and band. A warp over 1 makes a voice seem higher."""
    mels = np.linspace(np.log1p(LOW_HZ / 700), np.log1p(HIGH_HZ / 700), BANDS + 2)
    edges = 700 * np.expm1(mels)
    hertz = np.arange(WINDOW // 2 + 1) * SAMPLE_RATE / WINDOW
    warped = np.interp(hertz, [0, 5000, 8000], [0, 5000 * warp, 8000 * min(warp * 1.05, 1.1)])
    at = (hertz if warp == 1 else warped)[:, None]
    rising = (at - edges[:-2]) / (edges[1:-1] - edges[:-2])
    falling = (edges[2:] - at) / (edges[2:] - edges[1:-1])
    return torch.from_numpy(np.minimum(rising, falling).clip(0).astype(np.float32))


def features_of(power: torch.Tensor) -> torch.Tensor:
    return (torch.log(power + 1e-6) + 4) / 4


def audible_span(sound: Floats, longest_gap_ms: int) -> tuple[int, int]:
    """The samples at which the loudest stretch of sound starts and ends."""
    hop = STEP // 2
    power = (sound[: len(sound) // hop * hop].reshape(-1, hop) ** 2).mean(axis=1)
    levels = 10 * np.log10((power[1:] + power[:-1]) / 2 + 1e-12)
    floor = min(np.percentile(levels, 10) + AUDIBLE_OVER_FLOOR_DB, levels.max() - 6)
    audible = np.flatnonzero(levels > max(levels.max() - AUDIBLE_UNDER_PEAK_DB, floor))
    runs = np.split(audible, np.flatnonzero(np.diff(audible) > longest_gap_ms // 5) + 1)
    run = next(run for run in runs if run[-1] >= levels.argmax())
    return int(run[0] + 1) * hop, int(run[-1] + 2) * hop
