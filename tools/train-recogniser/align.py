"""Finds when each phone is said, with PocketSphinx and a grammar that allows one sequence."""

import subprocess
from collections import defaultdict
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np

from corpora import SPHINX
from sound import Floats, Ints

PHONES = (
    "AA AE AH AO AW AY B CH D DH EH ER EY F G HH IH IY JH K L M N NG OW OY P R S SH T TH UH UW V "
    "W Y Z ZH"
).split()
OPTIONS = (
    "-adcin yes -cepext .raw -fsgusefiller no -bestpath no -remove_silence no -remove_noise no "
    "-dither yes -seed 1 -topn 2 -beam 1e-70 -pbeam 1e-70 -wbeam 1e-60 -logfn /dev/null"
).split()


def grammar_of(words: list[list[str]]) -> str:
    arcs, state = [], 0
    for phones in words:
        arcs.append(f"{state} {state} 0.5 sil")
        for phone in phones:
            arcs.append(f"{state} {state + 1} 1.0 {phone}")
            state += 1
    arcs.append(f"{state} {state} 0.5 sil")
    lines = [f"NUM_STATES {state + 1}", "START_STATE 0", f"FINAL_STATE {state}"]
    return "\n".join(
        ["FSG_BEGIN said", *lines, *(f"TRANSITION {arc}" for arc in arcs), "FSG_END\n"]
    )


def align(sounds: list[Floats], transcripts: list[list[list[str]]]) -> list[Ints | None]:
    """For each sound, a row of (phone, first step, step after the last), or None if it failed."""
    with TemporaryDirectory() as name:
        folder = Path(name)
        for index, (sound, words) in enumerate(zip(sounds, transcripts, strict=True)):
            (sound / np.abs(sound).max() * 16_000).astype("<i2").tofile(folder / f"{index}.raw")
            (folder / f"{index}.fsg").write_text(grammar_of(words))
        (folder / "list").write_text("".join(f"{index}\n" for index in range(len(sounds))))
        (folder / "dict").write_text(
            "".join(f"{phone} {phone}\n" for phone in PHONES) + "sil SIL\n"
        )
        files = (
            "-dict dict -ctl list -fsgctl list -cepdir . -fsgdir . -fsgext .fsg -ctm ctm".split()
        )
        command = ["pocketsphinx_batch", "-hmm", str(SPHINX / "en-us"), *files, *OPTIONS]
        subprocess.run(command, cwd=folder, check=True)

        found = defaultdict(list)
        for line in (folder / "ctm").read_text().splitlines():
            sound_name, _, start, length, phone, *_ = line.split()
            if phone in PHONES:
                # Its frames are named by where they start, ours by their middle, and it counts a
                # phone's length one frame short.
                first = round(float(start) * 100) + 1
                after = first + round(float(length) * 100) + 1
                found[int(sound_name)].append((PHONES.index(phone), first, after))
    return [
        np.array(found[index]) if len(found[index]) == sum(map(len, words)) else None
        for index, words in enumerate(transcripts)
    ]
