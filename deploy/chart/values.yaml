image:
  # Build the Dockerfile, and push it to where your cluster pulls from.
  repository: self-hosted-notes
  # Empty means the chart's appVersion.
  tag: ''
  pullSecrets: []

# More than one needs a ReadWriteMany volume, and brings Valkey with it.
replicas: 1

resources:
  requests: { cpu: 100m, memory: 192Mi }
  limits: { memory: 1Gi }

# Further variables from docs/configuration.md.
env:
  SHN_LOG_LEVEL: info

# A Secret of your own, in place of the generated one. It holds SHN_DATABASE_URL, and SHN_REDIS_URL
# for replicas; mariadb-password and valkey-password if the chart runs those; and any other variable.
existingSecret: ''

# Attachments, and nightly backups unless they have a volume of their own.
persistence:
  size: 20Gi
  accessMode: ReadWriteOnce
  storageClass: ''

# A volume for nightly backups alone, and how many it keeps.
backups:
  enabled: false
  keep: 7
  size: 100Gi

metrics:
  # The bearer token is SHN_METRICS_TOKEN in the Secret.
  enabled: false

ingress:
  enabled: false
  host: notes.example.org
  className: ''
  tlsSecret: notes-tls
  # Ingress controllers pass WebSockets on. These give ingress-nginx room for them and for uploads.
  annotations:
    nginx.ingress.kubernetes.io/proxy-body-size: 210m
    nginx.ingress.kubernetes.io/proxy-read-timeout: '3600'
    nginx.ingress.kubernetes.io/proxy-send-timeout: '3600'

mariadb:
  # Turn off to use a database of your own, named in existingSecret.
  enabled: true
  image: mariadb:11.4
  size: 10Gi
  storageClass: ''
  resources:
    requests: { cpu: 100m, memory: 384Mi }
    limits: { memory: 1Gi }

valkey:
  # Turn off to use a Valkey or Redis of your own, named in existingSecret.
  enabled: true
  image: valkey/valkey:8-alpine
  resources:
    requests: { cpu: 20m, memory: 32Mi }
    limits: { memory: 256Mi }
