{{- $name := include "notes.name" . }}
{{- $labels := include "notes.labels" (list . "server") }}
{{- $isShared := eq .Values.persistence.accessMode "ReadWriteMany" }}
{{- if and (gt (int .Values.replicas) 1) (not $isShared) }}
{{- fail "Replicas share their files: set persistence.accessMode to ReadWriteMany" }}
{{- end }}
{{- $volumes := dict "data" .Values.persistence.size }}
{{- $env := dict }}
{{- if .Values.backups.enabled }}
{{- $_ := set $volumes "backups" .Values.backups.size }}
{{- $env = merge $env (dict "SHN_BACKUP_DIR" "/backups" "SHN_BACKUP_KEEP" .Values.backups.keep) }}
{{- end }}
{{- if .Values.ingress.enabled }}
{{- $env = merge $env (dict "SHN_PUBLIC_URL" (printf "https://%s" .Values.ingress.host) "SHN_TRUST_PROXY" "uniquelocal") }}
{{- end }}
apiVersion: apps/v1
kind: Deployment
metadata:
  name: {{ $name }}
  labels: {{- $labels | nindent 4 }}
spec:
  replicas: {{ .Values.replicas }}
  strategy:
    type: {{ ternary "RollingUpdate" "Recreate" (gt (int .Values.replicas) 1) }}
  selector:
    matchLabels: {{- $labels | nindent 6 }}
  template:
    metadata:
      labels: {{- $labels | nindent 8 }}
      annotations:
        # These change the Secret, which a pod reads only when it starts.
        checksum/secret: {{ list .Values.metrics (gt (int .Values.replicas) 1) | toJson | sha256sum }}
    spec:
      {{- include "notes.podDefaults" 1000 | nindent 6 }}
      imagePullSecrets: {{ toJson .Values.image.pullSecrets }}
      containers:
        - name: server
          image: {{ .Values.image.repository }}:{{ .Values.image.tag | default .Chart.AppVersion }}
          ports:
            - { name: http, containerPort: 8484 }
          envFrom:
            - secretRef: { name: {{ include "notes.secret" . }} }
          env:
            {{- range $variable, $value := mergeOverwrite $env .Values.env }}
            - { name: {{ $variable }}, value: {{ $value | quote }} }
            {{- end }}
          startupProbe:
            httpGet: { path: /healthz, port: http }
            periodSeconds: 2
            failureThreshold: 150
          livenessProbe:
            httpGet: { path: /healthz, port: http }
            timeoutSeconds: 10
          readinessProbe:
            httpGet: { path: /readyz, port: http }
            timeoutSeconds: 5
          lifecycle:
            # The ingress needs a moment to stop sending requests here.
            preStop:
              exec: { command: [sleep, '5'] }
          resources: {{ toJson .Values.resources }}
          securityContext:
            {{- include "notes.unprivileged" . | nindent 12 }}
            readOnlyRootFilesystem: true
          volumeMounts:
            - { name: tmp, mountPath: /tmp }
            {{- range $volume, $_ := $volumes }}
            - { name: {{ $volume }}, mountPath: /{{ $volume }} }
            {{- end }}
      volumes:
        - { name: tmp, emptyDir: {} }
        {{- range $volume, $_ := $volumes }}
        - name: {{ $volume }}
          persistentVolumeClaim: { claimName: {{ $name }}-{{ $volume }} }
        {{- end }}
---
apiVersion: v1
kind: Service
metadata:
  name: {{ $name }}
  labels: {{- $labels | nindent 4 }}
spec:
  selector: {{- $labels | nindent 4 }}
  ports:
    - { name: http, port: 80, targetPort: http }
{{- range $volume, $size := $volumes }}
---
apiVersion: v1
kind: PersistentVolumeClaim
metadata:
  name: {{ $name }}-{{ $volume }}
  annotations:
    helm.sh/resource-policy: keep
spec:
  accessModes: [{{ $.Values.persistence.accessMode }}]
  {{- with $.Values.persistence.storageClass }}
  storageClassName: {{ . }}
  {{- end }}
  resources:
    requests: { storage: {{ $size }} }
{{- end }}
