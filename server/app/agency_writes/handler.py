"""What the delivery engine needs to know about one kind of write."""

from abc import ABC, abstractmethod
from typing import Generic, TypeVar

from app.clients.accela import AccelaClient, Listing
from app.models.agency_write import AgencyWrite

AGENCY_REFUSED = "agency_refused"

Item = TypeVar("Item")
Result = TypeVar("Result")


class WriteRefusedError(Exception):
    """Ends a write that the agency does not have. reason holds the agency's own words."""

    def __init__(self, code: str, reason: str | None = None) -> None:
        super().__init__(f"Write was refused with code {code}.")
        self.code = code
        self.reason = reason


class WriteHandler(ABC, Generic[Item, Result]):
    """Item is an element of the record's list that the write changes; Result describes the write.

    The engine calls these methods under the record lock and commits; a handler never commits.
    """

    def validate(self, write: AgencyWrite) -> None:
        """Raise WriteRefusedError if the write is stale. Runs even while the agency is down."""

    def prepare(self, write: AgencyWrite, listing: Listing[Item]) -> None:
        """Like validate, but just before sending, with the record's current listing."""

    @abstractmethod
    def fetch_items(self, client: AccelaClient, write: AgencyWrite) -> Listing[Item]:
        """Return the record's list in which the write will show."""

    @abstractmethod
    def get_item_key(self, item: Item) -> str:
        """Return a key that the write adds to the list: usually the item's id."""

    @abstractmethod
    def send(self, client: AccelaClient, write: AgencyWrite, listing: Listing[Item]) -> Result:
        """Make the one call that is not idempotent, and change no row."""

    @abstractmethod
    def find_result(self, write: AgencyWrite, listing: Listing[Item]) -> Result | None:
        """Return the result if listing shows that the agency has the write."""

    @abstractmethod
    def complete(self, write: AgencyWrite, result: Result) -> None:
        """Record on the subject that the agency has the write."""

    @abstractmethod
    def refuse(self, write: AgencyWrite) -> None:
        """Record write.refusal_code and write.refusal_reason on the subject."""

    @abstractmethod
    def abandon(self, write: AgencyWrite) -> None:
        """Undo the subject's pending state, because the author has lost access to the permit."""

    def list_new_items(self, write: AgencyWrite, listing: Listing[Item]) -> list[Item]:
        """Return the items that the record did not hold before the write was sent."""
        known_keys = set(write.known_keys)
        return [item for item in listing.items if self.get_item_key(item) not in known_keys]
