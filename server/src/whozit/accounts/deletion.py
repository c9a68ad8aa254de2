"""Account deletion."""

from uuid import UUID

from sqlalchemy import select

from whozit.accounts.codes import delete_code
from whozit.accounts.users import get_user
from whozit.live.notifications import publish_revocation
from whozit.projects.models import ProjectRow
from whozit.services import Services
from whozit.storage import Area


def delete_account(services: Services, user_id: UUID) -> None:
    """Delete the rows, then the files. A running job notices at its next heartbeat.

    Foreign keys cascade to identities, sessions, projects and assets. Subscriptions only lose
    their user, so that a new account cannot refill an allowance.
    """
    with services.database.begin() as session:
        user = get_user(session, user_id, lock=True)
        project_ids = list(
            session.scalars(select(ProjectRow.id).where(ProjectRow.user_id == user_id))
        )
        refresh_tokens = [row.refresh_token for row in user.identities if row.refresh_token]
        if user.email:
            delete_code(session, user.email)
        session.delete(user)
        publish_revocation(session, user_id)
    for project_id in project_ids:
        for area in Area:
            services.storage.delete_files(area, project_id)
    for refresh_token in refresh_tokens:
        services.adapters.apple_grants.revoke_refresh_token(refresh_token)
