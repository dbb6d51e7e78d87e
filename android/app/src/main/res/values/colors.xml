<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#FAF8F3</color>
    <color name="app_primary">#23684A</color>
</resources>
