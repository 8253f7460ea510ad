# Untested: this image has not been built. See docs/deployment.md.
FROM node:22-bookworm-slim

ENV NODE_ENV=production \
    HOST=0.0.0.0 \
    MODEL_DIRECTORY=/data/models \
    PHOTO_DIRECTORY=/data/photos
WORKDIR /katori

COPY package.json package-lock.json .npmrc ./
COPY app/package.json app/
COPY core/package.json core/
COPY server/package.json server/
RUN npm ci --omit=dev --workspace server --workspace core && npm cache clean --force

COPY core core
COPY server server
RUN install -d -o node -g node /data/models /data/photos

USER node
EXPOSE 3000
HEALTHCHECK --start-period=5m \
    CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then(response => process.exit(response.ok ? 0 : 1))"]
CMD ["sh", "server/run-node.sh", "server/src/main.ts"]
