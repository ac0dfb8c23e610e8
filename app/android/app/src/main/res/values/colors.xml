<resources>
    <color name="page">#FFFFFF</color>
    <color name="cursor">#1A1A2E</color>
    <color name="icon_gold">#FFD700</color>
    <color name="icon_ink">#1A1A2E</color>
</resources>
