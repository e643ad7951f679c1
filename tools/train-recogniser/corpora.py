"""Lists the recordings in the data folder that may be trained on."""

import json
import re
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

SPHINX = Path("/usr/share/pocketsphinx/model/en-us")
# These stand in for "check", "done" and "cancel" in the benchmark, so the network never hears them.
HELD_OUT_WORDS = re.compile("left|down|right|write")
SPEECH_COMMANDS = {
    "PICO-tinyML-benchmark/MLTK_keyworkSpotting/dataset": 500,
    "Identify-Speech-Commands/audio/audio": 600,
    "DeadSimpleSpeechRecognizer/data": 700,
}
ARABIC_TAKES = 5

Lexicon = dict[str, list[str]]


@dataclass
class Recording:
    path: Path
    speaker: str
    words: list[str]
    """A phrase that is said as one keyword is one word."""
    phones: list[list[str]]


def read_lexicon(path: Path) -> Lexicon:
    return {word: phones for word, *phones in map(str.split, path.read_text().splitlines())}


def held_out_speakers(takes_json: Path) -> set[str]:
    lists = json.loads(takes_json.read_text())
    return {*lists["tuning"], *lists["test"], *lists["reserved"]}


def speech_commands(data: Path, english: Lexicon) -> Iterator[Recording]:
    for root, most in SPEECH_COMMANDS.items():
        for folder in sorted((data / root).glob("*/")):
            for path in sorted(folder.glob("[!.]*_nohash_*"))[:most]:
                *named, speaker = path.name.split("_nohash_")[0].split("_")
                word = named[0] if named else folder.name
                yield Recording(path, speaker, [word], [english[word]])


def wake_words(data: Path, english: Lexicon) -> Iterator[Recording]:
    for path in sorted(data.glob("wake-word-benchmark/audio/*/*")):
        parts = path.parent.name.replace("snowboy", "snow boy").split()
        phones = [phone for part in parts for phone in english[part]]
        yield Recording(path, path.stem, [path.parent.name], [phones])


def arabic_commands(data: Path, _: Lexicon) -> Iterator[Recording]:
    lexicon = read_lexicon(Path(__file__).with_name("arabic.dict"))
    for path in sorted(data.glob("arabic-speech-commands-dataset/dataset/*/*.wav")):
        speaker, take = path.stem.split("_NO_")
        phones = lexicon[path.parent.name.replace(" ", "_")]
        if int(take) <= ARABIC_TAKES:
            yield Recording(path, speaker, ["".join(phones)], [phones])


def sentences(data: Path, english: Lexicon) -> Iterator[Recording]:
    root = data / "speechocean762"
    for part in ("train", "test"):
        paths = read_lexicon(root / part / "wav.scp")
        for name, text in read_lexicon(root / part / "text").items():
            words = [word.lower() for word in text]
            path = root / paths[name][0]
            if all(word in english for word in words):
                yield Recording(path, path.parent.name, words, [english[word] for word in words])


CORPORA = {
    "commands": speech_commands,
    "phrases": wake_words,
    "arabic": arabic_commands,
    "sentences": sentences,
}
# With no transcripts, these serve only as other people talking in the room.
TALK = [
    "Resemblyzer/audio_data/librispeech_train-clean-100",
    "speech-to-intent-benchmark/data/speech",
]
NOISE = [
    "PICO-tinyML-benchmark/MLTK_keyworkSpotting/dataset/_silence_",
    "speech-to-intent-benchmark/data/noise",
    "arabic-speech-commands-dataset/background_noise",
]


def recordings_of(corpus: str, data: Path, takes_json: Path) -> list[Recording]:
    held_out = held_out_speakers(takes_json)
    return [
        recording
        for recording in CORPORA[corpus](data, read_lexicon(SPHINX / "cmudict-en-us.dict"))
        if recording.speaker not in held_out
        and not HELD_OUT_WORDS.search(" ".join(recording.words))
    ]


def sounds_in(data: Path, folders: list[str]) -> list[Path]:
    paths = (path for folder in folders for path in (data / folder).rglob("*"))
    return sorted(path for path in paths if path.suffix in (".wav", ".flac"))
