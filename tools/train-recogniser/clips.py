"""Speech as the training reads it from the cache."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator

from sound import Ints


@dataclass
class Clip:
    spectra: torch.Tensor
    """Scaled so that the speech in it has a mean power of 1."""
    speaker: str
    words: list[tuple[str, int]]
    """Each with its count of phones."""
    phones: Ints
    """Rows of (phone, first step, step after the last)."""
    onset: float
    """The step at which it becomes audible."""


def words_cut_from(sentence: Clip) -> Iterator[Clip]:
    """The words of a sentence that are long enough to be keywords."""
    after = 0
    for word, count in sentence.words:
        phones, after = sentence.phones[after : after + count], after + count
        first, last = phones[0, 1], phones[-1, 2]
        if count >= 2 and 24 <= last - first <= 90:
            lead = min(3, first)
            shifted = phones - [0, first - lead, first - lead]
            spectra = sentence.spectra[first - lead : last + 3]
            yield Clip(spectra, sentence.speaker, [(word, count)], shifted, float(lead))


class Takes:
    """Clips of single words, to be drawn in pairs."""

    def __init__(self, clips: list[Clip]) -> None:
        self.by_word, self.by_speaker = defaultdict(list), defaultdict(list)
        for clip in clips:
            self.by_word[clip.words[0]].append(clip)
        self.clips = [clip for clip in clips if len(self.by_word[clip.words[0]]) > 1]
        for clip in self.clips:
            self.by_speaker[clip.speaker].append(clip)
        # Common words are drawn more often than rare ones, but not in proportion.
        self.odds = np.cumsum([len(self.by_word[clip.words[0]]) ** -0.5 for clip in self.clips])

    def pairs(self, rng: Generator) -> list[Clip]:
        """Two takes each of a few words, by one speaker as far as that can be.

        Other words in the same voice are the hard ones to tell apart, as they are in the app.
        """
        first = self.clips[self.odds.searchsorted(rng.uniform(0, self.odds[-1]))]
        own = self.by_speaker[first.speaker]
        drawn = [own[index] for index in rng.integers(len(own), size=2)]
        takes = []
        for word, clip in {clip.words[0]: clip for clip in (*drawn, first)}.items():
            others = [other for other in own if other.words[0] == word and other is not clip]
            others = others or [other for other in self.by_word[word] if other is not clip]
            takes += [clip, others[rng.integers(len(others))]]
        return takes


def load_clips(cache: Path, corpus: str) -> list[Clip]:
    """Leaves out those whose alignment disagrees with the ear about where the speech starts."""
    clips: list[Clip] = torch.load(cache / f"{corpus}.pt", weights_only=False)
    return [clip for clip in clips if -14 <= clip.phones[0, 1] - clip.onset <= 6]
