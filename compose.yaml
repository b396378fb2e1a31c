# This file has never been run: the project's CI has no Docker engine. Settings go in .env beside it.
services:
  server:
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://jobs:${POSTGRES_PASSWORD}@database/jobs
    # For a TLS proxy on this host.
    ports: ["127.0.0.1:3000:3000"]
    volumes: ["data:/srv/data"]
    depends_on:
      database: { condition: service_healthy }
    restart: unless-stopped

  database:
    image: postgres:15
    environment:
      POSTGRES_USER: jobs
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env, with letters and digits only}
    volumes: ["database:/var/lib/postgresql/data"]
    healthcheck:
      test: ["CMD", "pg_isready", "--host", "127.0.0.1", "--username", "jobs"]
      interval: 5s
    restart: unless-stopped

volumes:
  data:
  database:
