<?xml version="1.0" encoding="utf-8"?>
<!-- These values and those in values-night/ equal the tokens in src/theme.ts. -->
<resources>
    <color name="background">#f9fafb</color>
    <color name="primary">#4f46e5</color>
    <color name="launcher_background">#eef2ff</color>
</resources>
