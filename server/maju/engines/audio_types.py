MP3_SIGNATURES = (b"ID3", b"\xff")


def detect_audio_type(data: bytes) -> str | None:
    """Return the MIME type of WAV or MP3 data, and None for anything else."""
    if data.startswith(b"RIFF"):
        return "audio/wav"
    return "audio/mpeg" if data.startswith(MP3_SIGNATURES) else None
