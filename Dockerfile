# This file has never been built: the project's CI has no Docker engine.
FROM node:24-bookworm AS package
WORKDIR /source
COPY . .
RUN npm ci && mkdir /package && npm pack --pack-destination /package
WORKDIR /srv
RUN npm init --yes && npm install /package/local-job-map-*.tgz

FROM node:24-bookworm-slim
# For `backup` and `restore`. Its version, 15, must be at least the database's.
RUN apt-get update && apt-get install --yes --no-install-recommends postgresql-client && rm -rf /var/lib/apt/lists/*
COPY --from=package /srv /srv
RUN install --directory --owner node --mode 700 /srv/data
USER node
WORKDIR /srv
VOLUME /srv/data
EXPOSE 3000
HEALTHCHECK CMD ["node", "--eval", "fetch('http://127.0.0.1:3000/healthz').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["node_modules/.bin/local-job-map"]
CMD ["serve", "--host", "0.0.0.0"]
