"""Turns the data folder into aligned spectra: python prepare.py DATA TAKES_JSON CACHE."""

from argparse import ArgumentParser
from pathlib import Path

import numpy as np
import soundfile
import torch

from align import align
from clips import Clip
from corpora import CORPORA, NOISE, TALK, Recording, recordings_of, sounds_in
from sound import STEP, Floats, audible_span, mel_filters, read_sound, spectra_of

MARGIN = 20 * STEP
SHORTEST_SPEECH = 15 * STEP


def trimmed(recording: Recording) -> tuple[Floats, int, int] | None:
    """The speech with a margin, and where it starts and ends. None if unreadable or cut off."""
    try:
        sound = read_sound(recording.path)
    except soundfile.LibsndfileError as error:
        print(f"Skipped: {error}")
        return None
    start, end = audible_span(sound, 150 if len(recording.words) == 1 else 3000)
    if end - start < SHORTEST_SPEECH or start < 2 * STEP or end > len(sound) - STEP:
        return None
    first = max(0, start - MARGIN)
    return sound[first : end + MARGIN], start - first, end - first


def clips_of(recordings: list[Recording]) -> list[Clip]:
    usable = [(recording, *cut) for recording in recordings if (cut := trimmed(recording))]
    aligned = align([row[1] for row in usable], [row[0].phones for row in usable])
    clips = []
    for (recording, sound, start, end), phones in zip(usable, aligned, strict=True):
        if phones is not None:
            spectra = spectra_of(sound)
            spectra /= spectra[start // STEP : end // STEP].sum(dim=1).mean()
            words = list(zip(recording.words, map(len, recording.phones), strict=True))
            phones = np.minimum(phones, [[99, len(spectra) - 1, len(spectra)]])
            clips.append(Clip(spectra.bfloat16(), recording.speaker, words, phones, start / STEP))
    return clips


def joined_bands(paths: list[Path]) -> torch.Tensor:
    """Band powers of the files end to end, each with a mean power of 1."""
    filters = mel_filters()
    parts = [spectra_of(read_sound(path)) @ filters for path in paths]
    return torch.cat([part / part.sum(dim=1).mean() for part in parts if part.sum() > 0])


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path)
    parser.add_argument("takes_json", type=Path, help="lists the speakers that are left out")
    parser.add_argument("cache", type=Path)
    parser.add_argument("--only", nargs="+", default=[*CORPORA, "talk", "noise"])
    args = parser.parse_args()
    torch.set_num_threads(1)
    args.cache.mkdir(parents=True, exist_ok=True)

    for name in args.only:
        if name in CORPORA:
            recordings = recordings_of(name, args.data, args.takes_json)
            clips = clips_of(recordings)
            minutes = sum(len(clip.spectra) for clip in clips) / 6000
            print(f"{name}: {len(clips)} of {len(recordings)} clips, {minutes:.0f} min", flush=True)
            torch.save(clips, args.cache / f"{name}.pt")
        else:
            paths = sounds_in(args.data, TALK if name == "talk" else NOISE)
            torch.save(joined_bands(paths), args.cache / f"{name}.pt")


if __name__ == "__main__":
    main()
