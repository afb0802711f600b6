"""Removes the text that Whisper invents for silence and noise."""

import zlib

import regex
from pydantic import BaseModel

from maju.engines.pcm import has_voiced_sound

# Whisper's reference thresholds.
MAX_NO_SPEECH_PROBABILITY = 0.6
MIN_AVERAGE_LOG_PROBABILITY = -1.0
MAX_COMPRESSION_RATIO = 2.4

# Sound annotations, such as [BLANK_AUDIO], or a whole segment such as (music).
_ANNOTATION_PATTERN = regex.compile(r"\[[^\]]*\]|^\s*(?:\([^)]*\)|\*[^*]*\*)\s*$|[♪♫\ufffd\x00]")
_REPETITION_PATTERN = regex.compile(r"(.{2,80}?)\1{3,}")
# Subtitle credits from Whisper's training data. Patterns match text without spaces or punctuation.
_CREDIT_PATTERN = regex.compile(
    r"(?:시청해주셔서|영상봐주셔서)(?:감사합니다|고맙습니다)|구독(?:과)?좋아요.{0,20}|(?:mbc|kbs|sbs)뉴스.{2,4}입니다"
    r"|(?:thanks|thankyou)(?:somuch)?forwatching|pleasesubscribe.{0,20}|.{0,60}amaraorg.{0,20}"
    r"|ご視聴ありがとうございました|(?:谢谢|感谢)观看|请不吝点赞.{0,30}|hãysubscribechokênh.{0,60}"
    r"|terimakasih(?:telah|sudah)menonton|продолжениеследует|субтитры(?:сделал|создавал).{0,20}"
    r"|اشتركوافيالقناة|untertitel(?:ung)?(?:des|imauftragdes)zdf.{0,20}|soustitrage.{0,30}|graciasporver(?:elvideo)?"
)
# People also say these, so the audio decides.
_SIGN_OFF_PATTERN = regex.compile(
    r"(?:감사합니다|고맙습니다|thankyou(?:verymuch)?|thanks|you|bye|ありがとうございました|谢谢(?:大家)?|cảmơn(?:cácbạn)?"
    r"|salamat(?:po)?|ขอบคุณ(?:ครับ|ค่ะ)|terimakasih|धन्यवाद|شکریہ|спасибо|شكرا|merci|vielendank|danke|gracias){1,3}"
)


class Segment(BaseModel):
    text: str
    avg_logprob: float | None = None
    no_speech_prob: float | None = None


def filter_segments(segments: list[Segment], pcm: bytes, prompt: str) -> str:
    """Return the text of the segments that were really spoken."""
    spoken_segments = [segment for segment in segments if not _is_silence(segment)]
    text = " ".join("".join(_ANNOTATION_PATTERN.sub("", segment.text) for segment in spoken_segments).split())
    if _compute_compression_ratio(text) > MAX_COMPRESSION_RATIO:
        text = _remove_repetitions(text)
    letters = _extract_letters(text)
    if not letters or _CREDIT_PATTERN.fullmatch(letters):
        return ""
    # On noise, Whisper also repeats its prompt.
    if _SIGN_OFF_PATTERN.fullmatch(letters) or letters in _extract_letters(prompt):
        is_doubtful = any(
            (segment.no_speech_prob or 0) > MAX_NO_SPEECH_PROBABILITY for segment in spoken_segments
        )
        return "" if is_doubtful or not has_voiced_sound(pcm) else text
    return text


def _is_silence(segment: Segment) -> bool:
    return (segment.no_speech_prob or 0) > MAX_NO_SPEECH_PROBABILITY and (
        segment.avg_logprob or 0
    ) < MIN_AVERAGE_LOG_PROBABILITY


def _compute_compression_ratio(text: str) -> float:
    """Count characters, not bytes: ordinary Thai exceeds the threshold at three bytes a character."""
    return len(text) / len(zlib.compress(text.encode()))


def _remove_repetitions(text: str) -> str:
    return " ".join(_REPETITION_PATTERN.sub(" ", f"{text} ").split())


def _extract_letters(text: str) -> str:
    return regex.sub(r"[^\p{L}\p{M}\p{N}]", "", text).lower()
