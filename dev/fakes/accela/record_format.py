"""Records and their sub-resources in Accela's wire format."""

from collections.abc import Callable, Iterable

from fakes.accela.addresses import serialize_addresses
from fakes.accela.agencies import get_agency
from fakes.accela.catalog import RECORD_KINDS
from fakes.accela.envelope import Json, create_enumeration, format_timestamp, omit_empty
from fakes.accela.models import Account, Record
from fakes.context import get_state


def serialize_record_id(record: Record) -> Json:
    code, _, value = record.id.partition("-")
    return {"id": record.id, "value": value, "serviceProviderCode": code, "trackingId": 0}


def serialize_record_type(record: Record) -> Json:
    title = RECORD_KINDS[record.kind].title
    return {
        "id": f"Building-Residential-{title.replace(' ', '.cR')}-NA",
        "value": f"Building/Residential/{title}/NA",
        "text": title,
        "module": "Building",
        "group": "Building",
        "type": "Residential",
        "subType": title,
        "category": "NA",
    }


def _serialize_person(account: Account) -> Json:
    first_name, _, last_name = account.name.partition(" ")
    return {
        "fullName": account.name,
        "firstName": first_name,
        "lastName": last_name or None,
        "email": account.login,
        "phone1": account.phone,
    }


def _list_accounts(record: Record) -> list[Account]:
    return [get_state().get_account(login) for login in record.logins]


def serialize_contacts(record: Record) -> list[Json]:
    """The applicant, with the personal data that Accela exposes, and an owner without a name."""
    applicants = [
        omit_empty(
            {
                "id": str(account.id),
                "referenceContactId": str(account.id),
                "type": create_enumeration("Applicant"),
                "isPrimary": "Y",
                "organizationName": account.company,
                "birthDate": "1984-03-09 00:00:00",
                "driverLicenseNumber": "D0000000",
                **_serialize_person(account),
            }
        )
        for account in _list_accounts(record)[:1]
    ]
    owner = {"id": "900", "type": {"text": "Owner"}, "isPrimary": "N", "address": {}}
    return [*applicants, owner]


def serialize_professionals(record: Record) -> list[Json]:
    return [
        omit_empty(
            {
                "id": f"CCB{account.id}-Contractor",
                "referenceLicenseId": str(account.id),
                "licenseNumber": f"CCB{account.id}",
                "licenseType": create_enumeration("Contractor"),
                "businessName": account.company,
                "isPrimary": "Y" if index == 0 else "N",
                **_serialize_person(account),
            }
        )
        for index, account in enumerate(_list_accounts(record))
    ]


def serialize_conditions(record: Record) -> list[Json]:
    return [
        omit_empty(
            {
                "id": index,
                "name": hold.name,
                "severity": create_enumeration(hold.severity),
                "status": create_enumeration("Applied"),
                "statusType": "Applied",
                "publicDisplayMessage": hold.message,
            }
        )
        for index, hold in enumerate(record.holds, start=1)
    ]


EXPANSIONS: dict[str, Callable[[Record], list[Json]]] = {
    "addresses": serialize_addresses,
    "contacts": serialize_contacts,
    "professionals": serialize_professionals,
}


def serialize_record(record: Record, expansion_names: Iterable[str]) -> Json:
    issued_on = format_timestamp(record.issued_on)
    values = {
        **serialize_record_id(record),
        "customId": record.number,
        "serviceProviderCode": get_agency(record.agency_id).code,
        "module": "Building",
        "recordClass": "COMPLETE",
        "status": create_enumeration(record.status),
        "type": serialize_record_type(record),
        "description": record.description,
        "openedDate": issued_on,
        "statusDate": issued_on,
        "updateDate": issued_on,
        # Accela reports a past expiration date even on a new record.
        "renewalInfo": {"expirationDate": "2020-01-01 00:00:00"},
        **{name: EXPANSIONS[name](record) for name in expansion_names if name in EXPANSIONS},
    }
    return omit_empty(values | record.wire_overrides)
