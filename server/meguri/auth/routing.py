"""A route class for the routes that accept a large JSON body."""

from collections.abc import Callable, Coroutine

from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute

from meguri.auth.dependencies import bearer_scheme, get_paid_member
from meguri.dependencies import get_context, open_session


class PaidMemberBodyRoute(APIRoute):
    """Refuses anyone but a paid member before the body is parsed.

    FastAPI parses JSON before it runs dependencies, on the event loop, and the parsed objects can
    take 20 times the memory of the body.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def handle_member_request(request: Request) -> Response:
            # Reading first lets a client that is still sending receive the 401 and refresh.
            if await request.body():
                context = await get_context(request)
                credentials = await bearer_scheme(request)
                async with open_session(request) as session:
                    await run_in_threadpool(get_paid_member, credentials, session, context.settings)
            return await handle_request(request)

        return handle_member_request
