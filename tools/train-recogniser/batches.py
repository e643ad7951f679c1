"""Mixes each batch afresh: a stream of words and sentences that passes through many rooms."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator

from clips import Clip, Takes, load_clips, words_cut_from
from rooms import Rooms, power_of
from sound import BANDS, Floats, Ints, features_of, mel_filters

FRAMES = 3584
SENTENCE_SHARE = 0.33
LONGEST_PIECE = 220
# Takes are compared at this many places, evenly spaced among their phones.
PLACES = 8
UNKNOWN = -100
LOWEST_SHARE_DB = -30


@dataclass
class Batch:
    features: torch.Tensor
    state: Ints
    """0 for silence, or else which half of which phone."""
    previous: Ints
    """The phone before, counted from 1."""
    onset: Floats
    """A bump where a word becomes audible, and UNKNOWN in sentences."""
    share: Floats
    """Speech's share of the frame's power: 0 is LOWEST_SHARE_DB and 1 is all of it."""
    words: list[str]
    places: list[Ints]
    """The frames at which each of `words` is compared."""


class Mixer:
    def __init__(self, cache: Path, rng: Generator) -> None:
        self.rng, self.rooms = rng, Rooms(cache, rng)
        self.warps = [mel_filters(warp) for warp in np.geomspace(0.84, 1.22, 15)]
        self.sentences = load_clips(cache, "sentences")
        cut = [word for sentence in self.sentences for word in words_cut_from(sentence)]
        whole = [load_clips(cache, name) for name in ("commands", "phrases", "arabic")]
        self.takes = [Takes(clips) for clips in (*whole, cut)]
        self.take_odds = [0.44, 0.1, 0.19, 0.27]

    def draw(self) -> list[Clip]:
        rng, clips, frames = self.rng, [], 0
        while frames < FRAMES * SENTENCE_SHARE:
            clips.append(self.sentences[rng.integers(len(self.sentences))])
            frames += min(len(clips[-1].spectra), LONGEST_PIECE) // 2 + 10
        while frames < FRAMES * 0.94:
            pairs = self.takes[rng.choice(len(self.takes), p=self.take_odds)].pairs(rng)
            clips += pairs
            frames += sum((clip.phones[-1, 2] - clip.phones[0, 1]) // 2 + 15 for clip in pairs)
        return [clips[index] for index in rng.permutation(len(clips))]

    def place(self, clip: Clip, at: int, speech: Floats, batch: Batch) -> int:
        """Adds the clip so that it starts near frame `at`, and returns the frame where it ends."""
        rng, phones = self.rng, clip.phones
        is_word = len(clip.words) == 1
        start = clip.onset
        if not is_word:
            start = rng.uniform(start, max(start, phones[-1, 2] - LONGEST_PIECE))
        end = min(phones[-1, 2], start + LONGEST_PIECE)
        # The sentences are read slowly, by learners.
        pace = 2 * np.exp(rng.uniform(-0.17, 0.3) if is_word else rng.uniform(0, 0.45))
        first = max(0, int(start - rng.uniform(2, 20)))
        last = min(len(clip.spectra) - 1, end + rng.uniform(2, 20))
        steps = np.arange(first, last, pace).round().astype(int)
        frames = np.arange(len(steps)) + at - int((start - first) / pace)
        if frames[0] < 0 or frames[-1] >= FRAMES:
            return min(at, FRAMES)

        bands = clip.spectra[torch.from_numpy(steps)].float() @ self.warps[rng.integers(15)]
        speech[frames] += bands.numpy() * power_of(rng.uniform(-4, 4))

        which = (phones[:, 1].searchsorted(steps, "right") - 1).clip(0)
        phone, begins, ends = phones[which].T
        begins = np.where(which == 0, clip.onset - 1, begins)
        said = (steps >= begins) & (steps < ends)
        follows = (which > 0) & (phones[which - 1, 2] >= begins - 3)
        batch.state[frames[said]] = (1 + 2 * phone + (2 * steps >= begins + ends))[said]
        batch.previous[frames[said]] = np.where(follows, 1 + phones[which - 1, 0], 0)[said]
        if is_word:
            bump = np.exp(-0.5 * ((steps - clip.onset) / pace) ** 2)
            batch.onset[frames] = np.maximum(batch.onset[frames], bump)
            edges = np.maximum(np.append(phones[:, 1], phones[-1, 2]), clip.onset)
            # Half by phones and half by time, so that a long vowel counts for more than a burst.
            evenly = np.linspace(0, 1, len(edges))
            progress = (evenly + (edges - edges[0]) / max(1, edges[-1] - edges[0])) / 2
            places = np.interp((np.arange(PLACES) + 0.5) / PLACES, progress, edges)
            batch.words.append(clip.words[0][0])
            batch.places.append(frames[0] + ((places - first) / pace).round().astype(int))
        else:
            batch.onset[frames] = UNKNOWN
        return int(at + (end - start) / pace)

    def batch(self) -> Batch:
        rng = self.rng
        speech = np.zeros((FRAMES, BANDS), dtype=np.float32)
        state, previous = np.zeros((2, FRAMES), dtype=np.int64)
        onset, share = np.zeros((2, FRAMES), dtype=np.float32)
        batch = Batch(torch.empty(0), state, previous, onset, share, [], [])

        at, changes = 12, [0]
        for clip in self.draw():
            at = self.place(clip, at, speech, batch)
            if at - changes[-1] > 90 and at < FRAMES - 60:
                changes.append(at + 7)
                at += int(rng.integers(13, 40))
            else:
                at += int(rng.integers(1, 8) if rng.random() < 0.35 else rng.integers(8, 26))

        heard = np.empty_like(speech)
        for room in map(slice, changes, [*changes[1:], FRAMES]):
            talker = self.rooms.talker(room.stop - room.start)
            mixed = self.rooms.hear(self.rooms.add(speech[room], talker))
            heard[room] = mixed * self.rooms.microphone()
            said, other = state[room] > 0, talker.sum(axis=1)
            ratio = (speech[room].sum(axis=1) * said + other) / mixed.sum(axis=1)
            share[room] = (1 - 10 * np.log10(ratio + 1e-9) / LOWEST_SHARE_DB).clip(0, 1)
            # With no louder voice near it, nothing tells a talker from a solver who speaks softly.
            near = np.convolve(said, np.ones(16))[3 : 3 + len(said)] > 0
            state[room][~near & (share[room] > 0.6)] = UNKNOWN
        previous[state <= 0] = UNKNOWN
        batch.features = features_of(torch.from_numpy(heard))
        return batch
