# DOMAIN=notes.example.org docker compose up -d
name: self-hosted-notes

services:
  notes:
    build: ..
    image: self-hosted-notes:1.4.0
    restart: unless-stopped
    read_only: true
    tmpfs: [/tmp]
    cap_drop: [ALL]
    environment:
      SHN_PUBLIC_URL: https://${DOMAIN:?Set DOMAIN to the name that points at this host}
      # Only Caddy can reach this container.
      SHN_TRUST_PROXY: uniquelocal
      SHN_BACKUP_DIR: /backups
    volumes:
      - data:/data
      - backups:/backups

  # Gets and renews the certificate by itself.
  caddy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN} --to notes:8484
    depends_on: [notes]
    ports: ['80:80', '443:443', '443:443/udp']
    volumes:
      - certificates:/data

volumes:
  data:
  backups:
  certificates:
