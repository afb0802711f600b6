from maju.errors import ApiError


class RoomFullError(ApiError):
    def __init__(self, capacity: int) -> None:
        super().__init__(409, "room_full", f"the room has reached its capacity of {capacity}")


class RoomEndedError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "room_ended", "the room has ended and is read-only")


class RoomLeftError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "room_left", "the caller has left the room")


class KickedError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "room_kicked", "the host removed the caller from the room")


class AbsentError(ApiError):
    def __init__(self) -> None:
        super().__init__(408, "room_timeout", "the participant timed out and must reconnect")


class HostOnlyError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "host_only", "the caller is not the room's host")


class PlusRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "plus_required", "the host's plan must be plus")
