# The full image has the compiler that better-sqlite3 needs where no binary is published.
FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm run build

FROM node:24-bookworm AS dependencies
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
RUN npm pkg delete workspaces devDependencies scripts && npm install --no-audit --no-fund

FROM node:24-bookworm-slim
WORKDIR /app
COPY --from=dependencies /app ./
COPY --from=build /source/dist dist
RUN ln -s /app/dist/shn.js /usr/local/bin/shn && install -d -o node -g node -m 700 /data /backups
ENV NODE_ENV=production SHN_DATA=/data SHN_HOST=0.0.0.0 SHN_PORT=8484
# By number, so that Kubernetes can tell that it is not root.
USER 1000:1000
VOLUME /data
EXPOSE 8484
HEALTHCHECK --interval=30s --timeout=5s --start-period=20s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.SHN_PORT}/readyz`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["shn"]
CMD ["serve"]
