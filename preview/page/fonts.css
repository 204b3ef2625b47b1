@font-face {
	font-family: Rubik-Regular;
	src: url('../../assets/fonts/Rubik-Regular.ttf');
}
@font-face {
	font-family: Rubik-Medium;
	src: url('../../assets/fonts/Rubik-Medium.ttf');
}
@font-face {
	font-family: Rubik-SemiBold;
	src: url('../../assets/fonts/Rubik-SemiBold.ttf');
}
@font-face {
	font-family: Rubik-Black;
	src: url('../../assets/fonts/Rubik-Black.ttf');
}
@font-face {
	font-family: FontAwesome6Free-Solid;
	src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}
