<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#0E1613</color>
    <color name="app_primary">#6FCF9A</color>
</resources>
