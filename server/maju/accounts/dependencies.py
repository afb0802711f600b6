from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from maju.accounts.models import User
from maju.accounts.service import InvalidTokenError, authenticate_token
from maju.context import Context

BearerToken = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_user(context: Context, bearer_token: BearerToken) -> User:
    if bearer_token is None:
        raise InvalidTokenError
    return await authenticate_token(context, bearer_token.credentials)


CurrentUser = Annotated[User, Depends(get_current_user)]
