"""The mail that tells a new user how to set a password."""

from uuid import UUID

from sqlalchemy.orm import Session

from tieout.auth.models import Role, User
from tieout.config import Settings
from tieout.jobs.models import JobPayload
from tieout.jobs.queue import enqueue_job
from tieout.notifications.mail import send_mail

SEND_INVITATION_JOB = "send_invitation"


def queue_invitation(session: Session, user: User) -> None:
    enqueue_job(session, SEND_INVITATION_JOB, {"user_id": str(user.id)})


def send_invitation(session: Session, settings: Settings, payload: JobPayload) -> None:
    """Send instructions, not a code, which would expire before most people read the mail."""
    user = session.get_one(User, UUID(payload["user_id"]))
    destination = (
        "your organization's Tieout administration site" if user.role is Role.ADMIN else "the Tieout app"
    )
    body = (
        f"Hello {user.display_name},\n\n"
        "Your administrator has created a Tieout account for you. To set your password:\n\n"
        f"1. Open {destination}.\n"
        f'2. Choose "Forgot password" and enter {user.email}.\n'
        "3. Enter the code that you receive, and choose a password.\n"
    )
    send_mail(settings, user.email, "Your Tieout account", body)
