{% extends "layouts/signed_in.html" %}
{% block title %}{{ upload.file_name }}{% endblock %}
{% block back %}{{ ui.back_link('/admin/companies/%s/imports' % company.id, 'Imports') }}{% endblock %}
{% block subtitle %}{{ import_labels.IMPORT_KIND_LABELS[upload.kind] }} · {{ company.name }}{% endblock %}
