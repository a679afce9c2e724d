"""The whole state of the fake agencies, and lookups in it."""

from datetime import date, datetime, timedelta

from pydantic import Field

from fakes.accela.errors import NotFoundError
from fakes.accela.models import Account, Grant, Inspection, Record
from fakes.schema import CamelCaseModel


class AccelaState(CamelCaseModel):
    last_id: int = 1000
    saved_at: datetime | None = None
    accounts: dict[str, Account] = Field(default_factory=dict)
    records: dict[str, Record] = Field(default_factory=dict)
    record_ids_by_inspection_id: dict[int, str] = Field(default_factory=dict)
    full_dates: dict[str, list[date]] = Field(default_factory=dict)
    codes: dict[str, Grant] = Field(default_factory=dict)
    access_tokens: dict[str, Grant] = Field(default_factory=dict)
    refresh_tokens: dict[str, Grant] = Field(default_factory=dict)

    def create_id(self) -> int:
        self.last_id += 1
        return self.last_id

    def get_account(self, login: str) -> Account:
        if login not in self.accounts:
            raise NotFoundError(f"No account has the login {login}.")
        return self.accounts[login]

    def get_record(self, id_or_number: str) -> Record:
        record = self.records.get(id_or_number) or next(
            (record for record in self.records.values() if record.number == id_or_number), None
        )
        if record is None:
            raise NotFoundError(f"No record has the id or number {id_or_number}.")
        return record

    def get_inspection(self, inspection_id: int) -> tuple[Record, Inspection]:
        if inspection_id not in self.record_ids_by_inspection_id:
            raise NotFoundError(f"No inspection has the id {inspection_id}.")
        record = self.records[self.record_ids_by_inspection_id[inspection_id]]
        return record, next(item for item in record.inspections if item.id == inspection_id)

    def add_inspection(self, inspection: Inspection) -> None:
        self.records[inspection.record_id].inspections.append(inspection)
        self.record_ids_by_inspection_id[inspection.id] = inspection.record_id

    def remove_inspection(self, inspection: Inspection) -> None:
        self.records[inspection.record_id].inspections.remove(inspection)
        del self.record_ids_by_inspection_id[inspection.id]

    def extend_refresh_tokens(self, duration: timedelta) -> None:
        """Keep links alive across a duration in which no worker could have refreshed them."""
        for grant in self.refresh_tokens.values():
            grant.expires_at += duration
