from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from whozit.accounts.models import UserRow
from whozit.billing.models import BillingPeriodRow, SubscriptionRow
from whozit.database import Base
from whozit.engine.errors import FailureCode
from whozit.engine.request import MaskColor, Shape
from whozit.projects.outlines import Polygons
from whozit.projects.schemas import ProjectMode, ProjectStatus

UPLOAD_STATUSES = (ProjectStatus.DRAFT, ProjectStatus.UPLOADING)
RUNNING_STATUSES = (ProjectStatus.TRACKING, ProjectStatus.RENDERING)
IN_PROGRESS_STATUSES = (*UPLOAD_STATUSES, ProjectStatus.QUEUED, *RUNNING_STATUSES)

_IS_IN_PROGRESS = text(f"status IN {tuple(map(str, IN_PROGRESS_STATUSES))}")


class ProjectRow(Base):
    __tablename__ = "projects"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(
            "uq_projects_user_in_progress", "user_id", unique=True, postgresql_where=_IS_IN_PROGRESS
        ),
        Index(
            "uq_projects_subscription_in_progress",
            "subscription_id",
            unique=True,
            postgresql_where=_IS_IN_PROGRESS,
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(UserRow.id, ondelete="CASCADE"))
    subscription_id: Mapped[str] = mapped_column(ForeignKey(SubscriptionRow.id))
    billing_period_id: Mapped[UUID] = mapped_column(ForeignKey(BillingPeriodRow.id))
    created_at: Mapped[datetime]

    source_size_bytes: Mapped[int] = mapped_column(BigInteger)
    confirmed_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    source_duration_sec: Mapped[float]
    trim_start_sec: Mapped[float]
    trim_end_sec: Mapped[float]
    target_frame_sec: Mapped[float]
    target_x: Mapped[float]
    target_y: Mapped[float]
    target_outline: Mapped[Polygons | None] = mapped_column(JSONB(none_as_null=True), deferred=True)
    mode: Mapped[ProjectMode]
    question: Mapped[str | None]
    countdown_sec: Mapped[int | None]
    mute_until_reveal: Mapped[bool]
    shape: Mapped[Shape]
    mask_color: Mapped[MaskColor]
    consent_at: Mapped[datetime]
    consent_statement_version: Mapped[int]

    status: Mapped[ProjectStatus] = mapped_column(index=True)
    progress: Mapped[float] = mapped_column(default=0)
    failure_code: Mapped[FailureCode | None]
    charged: Mapped[bool] = mapped_column(default=False)
    # The number of times that a worker has claimed the project.
    attempt: Mapped[int] = mapped_column(default=0)
    # While queued: when to deliver the job again. While running: when the worker counts as lost.
    lease_expires_at: Mapped[datetime | None]

    source: Mapped["SourceAssetRow"] = relationship(passive_deletes=True)
    result: Mapped["ResultAssetRow | None"] = relationship(cascade="all, delete-orphan")

    @property
    def clip_duration_sec(self) -> float:
        return round(self.trim_end_sec - self.trim_start_sec, 3)


class AssetMixin:
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    storage_key: Mapped[str]
    purged_at: Mapped[datetime | None] = mapped_column(index=True)


class SourceAssetRow(AssetMixin, Base):
    __tablename__ = "source_assets"

    # The time of the first byte. Until then, `purge_by` counts from the project's creation.
    uploaded_at: Mapped[datetime | None]
    purge_by: Mapped[datetime]


class ResultAssetRow(AssetMixin, Base):
    __tablename__ = "result_assets"

    thumbnail_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    duration_sec: Mapped[float]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    ready_at: Mapped[datetime]
    expires_at: Mapped[datetime]
