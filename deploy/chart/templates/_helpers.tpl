{{- define "notes.name" -}}
{{ .Release.Name | trunc 40 | trimSuffix "-" }}
{{- end }}

{{- define "notes.secret" -}}
{{ .Values.existingSecret | default (include "notes.name" .) }}
{{- end }}

{{/* Takes the root context and a component's name. */}}
{{- define "notes.labels" -}}
app.kubernetes.io/name: {{ (first .).Chart.Name }}
app.kubernetes.io/instance: {{ (first .).Release.Name | quote }}
app.kubernetes.io/component: {{ last . }}
{{- end }}

{{/* Takes the id of the image's own user. */}}
{{- define "notes.podDefaults" -}}
automountServiceAccountToken: false
{{- /* A service named shn would otherwise set SHN_PORT. */}}
enableServiceLinks: false
securityContext:
  runAsNonRoot: true
  runAsUser: {{ . }}
  runAsGroup: {{ . }}
  fsGroup: {{ . }}
  fsGroupChangePolicy: OnRootMismatch
  seccompProfile: { type: RuntimeDefault }
{{- end }}

{{- define "notes.unprivileged" -}}
allowPrivilegeEscalation: false
capabilities: { drop: [ALL] }
{{- end }}
