<?xml version="1.0" encoding="utf-8"?>
<!-- The rules of xml/data_extraction_rules.xml for Android 9 to 11. -->
<full-backup-content>
    <include domain="database" path="async-storage/" requireFlags="clientSideEncryption" />
    <include domain="database" path="async-storage/" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
