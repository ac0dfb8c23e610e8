<resources>
    <color name="page">#121212</color>
    <color name="cursor">#FFD700</color>
</resources>
