<resources>
    <color name="accent">#0E7490</color>
    <color name="accent_surface">#D7F5FA</color>
    <color name="background">#F0FBFD</color>
    <color name="ic_launcher_background">#0E7490</color>
</resources>
