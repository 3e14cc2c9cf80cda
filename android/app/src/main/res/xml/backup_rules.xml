<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 11 and older; data_extraction_rules.xml repeats the list for later versions.
  Only the user database and AsyncStorage are kept. Edition files would exceed the 25 MB
  backup quota, and the keychain's data cannot be decrypted on another device.
-->
<full-backup-content>
  <include domain="file" path="user.db" />
  <include domain="file" path="user.db-journal" />
  <include domain="file" path="user.db-wal" />
  <include domain="database" path="RKStorage" />
  <include domain="database" path="RKStorage-journal" />
  <include domain="database" path="RKStorage-wal" />
</full-backup-content>
