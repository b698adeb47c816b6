{{- if and .Values.valkey.enabled (gt (int .Values.replicas) 1) }}
{{- $name := printf "%s-valkey" (include "notes.name" .) }}
{{- $labels := include "notes.labels" (list . "valkey") }}
apiVersion: apps/v1
kind: Deployment
metadata:
  name: {{ $name }}
spec:
  # Two at once would each hear only some of the replicas.
  strategy: { type: Recreate }
  selector:
    matchLabels: {{- $labels | nindent 6 }}
  template:
    metadata:
      labels: {{- $labels | nindent 8 }}
    spec:
      {{- include "notes.podDefaults" 999 | nindent 6 }}
      containers:
        - name: valkey
          image: {{ .Values.valkey.image }}
          args: [valkey-server, --save, '', --requirepass, $(PASSWORD)]
          env:
            - name: PASSWORD
              valueFrom:
                secretKeyRef: { name: {{ include "notes.secret" . }}, key: valkey-password }
          readinessProbe:
            tcpSocket: { port: 6379 }
          resources: {{ toJson .Values.valkey.resources }}
          securityContext: {{- include "notes.unprivileged" . | nindent 12 }}
---
apiVersion: v1
kind: Service
metadata:
  name: {{ $name }}
spec:
  selector: {{- $labels | nindent 4 }}
  ports:
    - { name: valkey, port: 6379 }
{{- end }}
