# PostgreSQL and Redis are not part of this file: .env gives their addresses.
name: yange

x-server: &server
  build:
    context: ../backend
    dockerfile: ../deploy/Dockerfile
  env_file: .env
  volumes:
    - media:/srv/yange/var/media
  logging:
    driver: local

x-daemon: &daemon
  <<: *server
  restart: unless-stopped
  depends_on:
    migrate:
      condition: service_completed_successfully

services:
  migrate:
    <<: *server
    command: python manage.py migrate

  http:
    <<: *daemon
    command: >-
      granian config.wsgi:application --interface wsgi --host 0.0.0.0 --port 8000
      --blocking-threads 4 --workers ${HTTP_WORKER_COUNT:-2} --respawn-failed-workers

  websocket:
    <<: *daemon
    command: >-
      uvicorn config.asgi:application --host 0.0.0.0 --port 8001
      --lifespan off --ws-max-size 4096 --log-level warning

  worker:
    <<: *daemon
    command: celery --app config.celery worker --pool threads --concurrency 6
    # Longer than one provider call.
    stop_grace_period: 1m

  # Run exactly one.
  beat:
    <<: *daemon
    command: celery --app config.celery beat --schedule var/beat-schedule

  nginx:
    image: nginx:stable-alpine
    restart: unless-stopped
    ports:
      - '443:443'
    volumes:
      - ./nginx.conf:/etc/nginx/nginx.conf:ro
      - ${TLS_DIRECTORY:?Set TLS_DIRECTORY in .env}:/etc/nginx/tls:ro
    logging:
      driver: local
    # nginx resolves these names only when it starts.
    depends_on:
      http:
        condition: service_started
        restart: true
      websocket:
        condition: service_started
        restart: true

volumes:
  media:
