from meguri.errors import InvalidRequestError


class SourceError(InvalidRequestError):
    """A source file is invalid. The message names its table, row or line."""

    code = "invalid_source"
