#!/usr/bin/env bash
# Lints and renders the Helm chart: plain, with everything on, and with a database of one's own.
set -euo pipefail
cd "$(dirname "$0")/.."

if ! command -v helm >/dev/null && command -v micromamba >/dev/null; then
  tools=node_modules/.cache/helm
  [ -x $tools/bin/helm ] || micromamba create -qy -p "$PWD/$tools" -c conda-forge kubernetes-helm
  PATH="$PWD/$tools/bin:$PATH"
fi
if ! command -v helm >/dev/null; then
  echo 'Helm chart: SKIPPED for want of helm or micromamba'
  exit
fi

everything=replicas=3,persistence.accessMode=ReadWriteMany,ingress.enabled=true,backups.enabled=true,metrics.enabled=true
for values in replicas=1 $everything mariadb.enabled=false,existingSecret=mine; do
  helm lint --quiet --strict deploy/chart --set "$values"
  helm template notes deploy/chart --set "$values" >/dev/null
done
echo 'Helm chart: passed'
