{{- if .Values.mariadb.enabled }}
{{- $name := printf "%s-mariadb" (include "notes.name" .) }}
{{- $labels := include "notes.labels" (list . "mariadb") }}
apiVersion: apps/v1
kind: StatefulSet
metadata:
  name: {{ $name }}
spec:
  serviceName: {{ $name }}
  selector:
    matchLabels: {{- $labels | nindent 6 }}
  template:
    metadata:
      labels: {{- $labels | nindent 8 }}
    spec:
      {{- include "notes.podDefaults" 999 | nindent 6 }}
      containers:
        - name: mariadb
          image: {{ .Values.mariadb.image }}
          args: [--max-allowed-packet=64M]
          env:
            - { name: MARIADB_DATABASE, value: notes }
            - { name: MARIADB_USER, value: notes }
            - { name: MARIADB_RANDOM_ROOT_PASSWORD, value: '1' }
            - { name: MARIADB_AUTO_UPGRADE, value: '1' }
            - name: MARIADB_PASSWORD
              valueFrom:
                secretKeyRef: { name: {{ include "notes.secret" . }}, key: mariadb-password }
          readinessProbe:
            exec: { command: [healthcheck.sh, --connect, --innodb_initialized] }
            timeoutSeconds: 5
          resources: {{ toJson .Values.mariadb.resources }}
          securityContext: {{- include "notes.unprivileged" . | nindent 12 }}
          volumeMounts:
            - { name: data, mountPath: /var/lib/mysql }
  volumeClaimTemplates:
    - metadata: { name: data }
      spec:
        accessModes: [ReadWriteOnce]
        {{- with .Values.mariadb.storageClass }}
        storageClassName: {{ . }}
        {{- end }}
        resources:
          requests: { storage: {{ .Values.mariadb.size }} }
---
apiVersion: v1
kind: Service
metadata:
  name: {{ $name }}
spec:
  clusterIP: None
  selector: {{- $labels | nindent 4 }}
  ports:
    - { name: mariadb, port: 3306 }
{{- end }}
