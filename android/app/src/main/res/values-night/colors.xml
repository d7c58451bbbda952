<resources>
    <color name="window_background">#0E1013</color>
    <color name="accent">#4CB8FF</color>
</resources>
