<resources>
    <color name="accent">#818CF8</color>
    <color name="page">#0F172A</color>
</resources>
