<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0b0f19</color>
    <color name="primary">#a5b4fc</color>
</resources>
