<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. The files are those of backup_rules.xml. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="user.db" />
    <include domain="file" path="user.db-journal" />
    <include domain="file" path="user.db-wal" />
    <include domain="database" path="RKStorage" />
    <include domain="database" path="RKStorage-journal" />
    <include domain="database" path="RKStorage-wal" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="user.db" />
    <include domain="file" path="user.db-journal" />
    <include domain="file" path="user.db-wal" />
    <include domain="database" path="RKStorage" />
    <include domain="database" path="RKStorage-journal" />
    <include domain="database" path="RKStorage-wal" />
  </device-transfer>
</data-extraction-rules>
