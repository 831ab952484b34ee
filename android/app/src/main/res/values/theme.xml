<resources>
    <bool name="is_light_theme">true</bool>
    <color name="background">#F7F5F1</color>
    <color name="accent">#94590A</color>
    <color name="ic_launcher_background">#1D1A16</color>
</resources>
