"""Every collection that phones cache, parents first."""

from app.sync.entities.accounts import AGENCIES, AGENCY_LINKS, USERS
from app.sync.entities.contacts import CONTACTS
from app.sync.entities.inspections import INSPECTIONS
from app.sync.entities.messages import MESSAGES
from app.sync.entities.notifications import NOTIFICATIONS
from app.sync.entities.permits import PERMITS
from app.sync.entities.projects import PROJECTS
from app.sync.entities.threads import THREADS

PROJECT_COLLECTIONS = [PROJECTS, PERMITS, CONTACTS, INSPECTIONS, THREADS, MESSAGES]
COLLECTIONS = [USERS, AGENCIES, AGENCY_LINKS, *PROJECT_COLLECTIONS, NOTIFICATIONS]
COLLECTIONS_BY_MODEL = {collection.model: collection for collection in COLLECTIONS}
