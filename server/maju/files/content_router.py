from fastapi import APIRouter
from fastapi.responses import FileResponse

from maju.context import Context
from maju.files.storage import URL_PERIOD_SECONDS

CONTENT_HEADERS = {
    "Cache-Control": f"private, max-age={URL_PERIOD_SECONDS}",
    # A browser never runs a stored file as a page.
    "Content-Security-Policy": "sandbox; default-src 'none'",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["files"])


@router.get("/files/content", response_class=FileResponse)
async def get_file_content(context: Context, signature: str) -> FileResponse:
    """The signature replaces the bearer token, which image and audio elements cannot send."""
    stored_file = await context.storage.get_signed_file(signature)
    return FileResponse(
        context.storage.get_path(stored_file.id),
        headers=CONTENT_HEADERS,
        media_type=stored_file.content_type,
        filename=stored_file.download_name,
    )
