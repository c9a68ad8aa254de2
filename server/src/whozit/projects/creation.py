"""Creating a project."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from whozit.accounts.users import get_user
from whozit.api.errors import ApiError, ErrorCode
from whozit.billing.entitlements import require_allowance
from whozit.billing.models import BillingPeriodRow, SubscriptionRow
from whozit.database import acquire_advisory_lock
from whozit.projects.consent import require_consent
from whozit.projects.lifecycle import SOURCE_RETENTION
from whozit.projects.limits import check_limits
from whozit.projects.models import IN_PROGRESS_STATUSES, ProjectRow, SourceAssetRow
from whozit.projects.queries import serialize_project
from whozit.projects.schemas import Project, ProjectMode, ProjectRequest, ProjectStatus
from whozit.services import Services
from whozit.storage import Area, build_storage_key


def create_project(services: Services, user_id: UUID, request: ProjectRequest) -> Project:
    require_consent(request.consent)
    check_limits(request)
    with services.database.begin() as session:
        get_user(session, user_id, lock=True)
        # Serializes different users who send the same id, which has no row to lock yet.
        acquire_advisory_lock(session, str(request.id))
        project = session.get(ProjectRow, request.id)
        if project is None:
            # In this order: once no job is running, its charge is committed and visible.
            _require_no_project_in_progress(session, user_id)
            period = require_allowance(session, user_id)
            hourly_limit = services.settings.projects_per_user_per_hour
            services.rate_limiter.count_request(session, f"project:{user_id}", hourly_limit)
            project = _build_project(user_id, period, request)
            session.add(project)
            session.flush()
        elif project.user_id != user_id or project.status is ProjectStatus.DELETED:
            raise ApiError(ErrorCode.PROJECT_ID_CONFLICT, f"The id {request.id} has been used")
        return serialize_project(project)


def _require_no_project_in_progress(session: Session, user_id: UUID) -> None:
    """A restored subscription can still have a project of its previous account in progress."""
    subscription_ids = session.scalars(
        select(SubscriptionRow.id).filter_by(user_id=user_id).with_for_update()
    ).all()
    project = session.scalar(
        select(ProjectRow).where(
            or_(ProjectRow.user_id == user_id, ProjectRow.subscription_id.in_(subscription_ids)),
            ProjectRow.status.in_(IN_PROGRESS_STATUSES),
        )
    )
    if project is not None:
        raise ApiError(
            ErrorCode.PROJECT_IN_PROGRESS,
            "Finish current video first",
            project_id=project.id if project.user_id == user_id else None,
        )


def _build_project(user_id: UUID, period: BillingPeriodRow, request: ProjectRequest) -> ProjectRow:
    now = datetime.now(UTC)
    return ProjectRow(
        **request.model_dump(by_alias=False, exclude={"consent", "mute_until_reveal"}),
        mute_until_reveal=request.mute_until_reveal and request.mode is ProjectMode.GAME,
        user_id=user_id,
        subscription_id=period.subscription_id,
        billing_period_id=period.id,
        created_at=now,
        consent_at=now,
        consent_statement_version=request.consent.statement_version,
        status=ProjectStatus.DRAFT,
        source=SourceAssetRow(
            storage_key=build_storage_key(Area.SOURCES, request.id, "source"),
            purge_by=now + SOURCE_RETENTION,
        ),
    )
