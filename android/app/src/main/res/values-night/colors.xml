<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#0B0C0E</color>
    <color name="accent">#6AA1FA</color>
</resources>
