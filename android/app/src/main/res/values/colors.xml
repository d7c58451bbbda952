<resources>
    <color name="window_background">#F4F5F7</color>
    <color name="accent">#0A6BC2</color>
</resources>
