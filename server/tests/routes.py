"""Lists the registered routes, so that a test also covers routes added later."""

import re

from fastapi.routing import iter_route_contexts


def list_routes(app, *, is_api=None):
    """Return each route's method and a sample path. `is_api` selects API routes or pages."""
    return [
        (method, re.sub(r"{\w+}", "E101", route.path.replace("{kind}", "data")))
        for route in iter_route_contexts(app.routes)
        if route.methods and is_api in (None, route.include_in_schema)
        for method in route.methods
    ]
