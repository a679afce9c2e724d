# One host, behind a TLS proxy that forwards to 127.0.0.1:8000. Settings come from .env.
name: greentag

x-server: &server
  build: .
  env_file: .env
  environment:
    DATABASE_URL: postgresql://greentag:${POSTGRES_PASSWORD:?}@postgres/greentag
    REDIS_URL: redis://redis:6379/0
    TRUSTED_PROXY_COUNT: 1
    WEB_CONCURRENCY: 2
  volumes:
    - attachments:/var/lib/greentag/attachments
  restart: unless-stopped
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_started }

services:
  migrate:
    <<: *server
    command: flask db upgrade
    restart: "no"
    depends_on:
      postgres: { condition: service_healthy }

  web:
    <<: *server
    ports:
      - 127.0.0.1:8000:8000

  worker:
    <<: *server
    command: celery --app=worker worker --pool=threads --concurrency=8
    deploy: { replicas: 2 }

  beat:
    <<: *server
    command: celery --app=worker beat --schedule=/home/greentag/beat-schedule

  postgres:
    image: postgres:15
    command: postgres -c max_connections=200
    environment:
      POSTGRES_USER: greentag
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host=localhost --username=greentag
      interval: 2s
      retries: 30
    restart: unless-stopped

  redis:
    image: redis:7
    restart: unless-stopped

volumes:
  attachments:
  postgres:
