# Build context: backend/
FROM python:3.11-slim AS packages
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /srv/yange
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim
ENV PATH=/srv/yange/.venv/bin:$PATH PYTHONUNBUFFERED=1
# Without this limit, glibc gives each thread its own heap.
ENV MALLOC_ARENA_MAX=2
WORKDIR /srv/yange
RUN useradd --uid 1000 yange && install --directory --owner yange var var/media
COPY --from=packages /srv/yange/.venv .venv
COPY manage.py ./
COPY config config
COPY locale locale
COPY apps apps
USER yange
