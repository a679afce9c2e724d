from zoneinfo import ZoneInfo

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from app.clients.accela import Tenant, inspection_mapping, record_mapping
from app.clients.accela.mapping import PASS_WORDINGS, map_inspection_status
from app.clients.accela.values import MAX_REASON_LENGTH, strip_markup
from app.text import normalize_words

TENANT = Tenant("RIVERTON", "TEST", ZoneInfo("America/Los_Angeles"))
SETTINGS = settings(max_examples=150, deadline=None, database=None)

scalars = st.one_of(
    st.none(),
    st.booleans(),
    st.integers(),
    st.floats(),
    st.text(max_size=12),
    st.sampled_from(["Y", "PM", "25:61", "08:30:00", "2027-02-30", "2027-03-14 02:30:00", "\x00"]),
)
values = scalars | st.lists(scalars, max_size=2) | st.fixed_dictionaries({"value": scalars})


def build_objects(keys, **required):
    return st.fixed_dictionaries(required, optional=dict.fromkeys(keys.split(), values))


addresses = build_objects(
    "streetStart streetName streetSuffix unitStart unitType addressLine1 xCoordinate yCoordinate"
)
people = build_objects("fullName firstName businessName phone1 email")
records = build_objects(
    "customId type status statusDate description",
    id=st.just("R-1"),
    addresses=values | st.lists(addresses, max_size=2),
    contacts=values | st.lists(people, max_size=2),
)
inspections = build_objects(
    "status resultType scheduleDate scheduleStartTime scheduleStartAMPM completedDate"
    " completedTime resultComment commentDisplay inspectorId",
    id=st.just(7),
    type=st.just({"text": "Framing"}),
)


@seed(1)
@SETTINGS
@given(records)
def test_record_with_an_id_always_maps_to_storable_values(raw_record):
    record = record_mapping.map_record(raw_record, TENANT)

    assert record.number
    assert "\x00" not in f"{record.number}{record.address.street_line}{record.description}"
    assert record.address.lat is None or abs(record.address.lat) <= 90


@seed(2)
@SETTINGS
@given(inspections)
def test_inspection_has_aware_times_and_a_result_only_when_completed(raw_inspection):
    inspection = inspection_mapping.map_inspection(raw_inspection, TENANT)

    instants = filter(None, (inspection.scheduled_start_at, inspection.completed_at))
    assert all(instant.tzinfo for instant in instants)
    assert inspection.result == "none" or inspection.status == "completed"


@seed(3)
@SETTINGS
@given(st.text(max_size=8), st.sampled_from(["approved", "pass", ""]), st.text(max_size=8))
def test_only_a_known_wording_passes_without_a_result_type(prefix, word, suffix):
    wording = prefix + word + suffix

    _, result = map_inspection_status({"status": {"value": wording}}, {})

    assert result != "pass" or normalize_words(wording.replace("\x00", "")) in PASS_WORDINGS


@seed(4)
@SETTINGS
@given(build_objects("days hours time"))
def test_restriction_is_never_negative(limit):
    restriction = inspection_mapping.map_restriction({"beforeScheduledTime": limit})

    assert restriction is None or min(restriction.days, restriction.hours) >= 0


@seed(5)
@SETTINGS
@given(st.lists(st.sampled_from(["<b>", "</b>", "<BR>", "\n", "word " * 60, "é"])))
def test_reason_is_one_capped_line_without_tags(fragments):
    reason = strip_markup("".join(fragments)) or ""

    assert len(reason) <= MAX_REASON_LENGTH
    assert not set(reason) & set("<>\n")
