<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. Only the records are copied: the token is encrypted with a key that cannot
  leave the device, and the notification database describes alarms of this device.
-->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="async-storage/" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="async-storage/" />
    </device-transfer>
</data-extraction-rules>
