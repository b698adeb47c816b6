{{- if not .Values.existingSecret }}
{{- $name := include "notes.name" . }}
{{- $replicated := gt (int .Values.replicas) 1 }}
{{- if or (not .Values.mariadb.enabled) (and $replicated (not .Values.valkey.enabled)) }}
{{- fail "With a MariaDB or Valkey of your own, set existingSecret to a Secret with its URL" }}
{{- end }}
{{- /* An upgrade keeps the passwords that the installation made. */}}
{{- $kept := (lookup "v1" "Secret" .Release.Namespace $name).data | default dict }}
{{- $mariadb := get $kept "mariadb-password" | b64dec | default (randAlphaNum 32) }}
{{- $valkey := get $kept "valkey-password" | b64dec | default (randAlphaNum 32) }}
apiVersion: v1
kind: Secret
metadata:
  name: {{ $name }}
  annotations:
    # The database's volume outlives the release, and is no use without its password.
    helm.sh/resource-policy: keep
data:
  mariadb-password: {{ $mariadb | b64enc }}
  valkey-password: {{ $valkey | b64enc }}
  SHN_DATABASE_URL: {{ printf "mariadb://notes:%s@%s-mariadb/notes" $mariadb $name | b64enc }}
  {{- if $replicated }}
  SHN_REDIS_URL: {{ printf "redis://:%s@%s-valkey:6379" $valkey $name | b64enc }}
  {{- end }}
  {{- if .Values.metrics.enabled }}
  SHN_METRICS_TOKEN: {{ get $kept "SHN_METRICS_TOKEN" | default (randAlphaNum 32 | b64enc) }}
  {{- end }}
{{- end }}
