apiVersion: v2
name: self-hosted-notes
description: The sync server and web app of Self Hosted Notes
type: application
version: 1.4.0
appVersion: 1.4.0
