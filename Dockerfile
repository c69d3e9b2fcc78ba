# Untested: this image has not been built. The same steps, pack and install, are tested outside Docker.
FROM node:22-slim AS pack
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts && npm pack

FROM node:22-slim
COPY --from=pack /source/race-entry-*.tgz /tmp/
RUN npm install --global /tmp/race-entry-*.tgz && rm /tmp/race-entry-*.tgz && install -d -o node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787 DATA_DIR=/data
EXPOSE 8787
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:8787/healthz').then((reply) => process.exit(reply.ok ? 0 : 1))"
CMD ["race-entry", "serve"]
