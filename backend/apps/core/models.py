import uuid
from typing import Any

from django.db import models
from django.utils import timezone


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    def save_changes(self, **changes: Any) -> None:
        """Assign `changes` and write only those columns."""
        for name, value in changes.items():
            setattr(self, name, value)
        self.save(update_fields=changes.keys())


class JobRun(BaseModel):
    name = models.CharField(max_length=50, unique=True)
    finished_at = models.DateTimeField(null=True)
