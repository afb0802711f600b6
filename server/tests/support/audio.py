"""Synthetic 16 kHz PCM."""

import numpy as np

from maju.engines.pcm import SAMPLE_RATE_HZ


def get_sample_times(duration_seconds):
    return np.arange(round(duration_seconds * SAMPLE_RATE_HZ)) / SAMPLE_RATE_HZ


def create_silence(duration_seconds):
    return np.zeros_like(get_sample_times(duration_seconds)).astype("<i2").tobytes()


def create_speech(duration_seconds=1, pitch_hz=150):
    """A pitched sound with four syllables a second."""
    times = get_sample_times(duration_seconds)
    harmonics = sum(np.sin(2 * np.pi * pitch_hz * number * times) / number for number in range(1, 5))
    return (harmonics * (1.1 - np.cos(2 * np.pi * 4 * times)) * 2_000).astype("<i2").tobytes()


def create_machine_noise(duration_seconds=1):
    """A steady hum with hiss."""
    times = get_sample_times(duration_seconds)
    hiss = np.random.default_rng(0).normal(0, 500, len(times))
    return (np.sin(2 * np.pi * 120 * times) * 2_000 + hiss).astype("<i2").tobytes()
